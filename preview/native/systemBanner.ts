const SHOWN_MS = 6000;

/** Stands in for what the phone's system draws over the app. */
export function showSystemBanner(text: string, onTap?: () => void): void {
  const banner = Object.assign(document.createElement('button'), {
    className: 'system-banner',
    textContent: text,
  });
  banner.onclick = () => {
    banner.remove();
    onTap?.();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), SHOWN_MS);
}
