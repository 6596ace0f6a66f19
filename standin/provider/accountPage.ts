/** The local provider's one page. It posts back to its own address. */
export const accountPage = (problem: boolean): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Demo account provider</title>
<link rel="icon" href="data:,">
<style>
  :root { color-scheme: light dark; font: 15px/1.45 -apple-system, 'Segoe UI', Roboto, Arial, sans-serif }
  body { margin: 0; min-height: 100vh; display: grid; place-items: center;
    background: light-dark(#f9fafb, #0a0a0b); color: light-dark(#111827, #f3f4f6) }
  main { box-sizing: border-box; width: min(100% - 32px, 360px); padding: 20px; border-radius: 12px;
    background: light-dark(#fff, #1c1c1e); border: 1px solid light-dark(#e5e7eb, #3f3f46) }
  h1 { margin: 0; font-size: 20px }
  p { margin: 8px 0 16px; color: light-dark(#6b7280, #9ca3af) }
  [role=alert] { color: light-dark(#b91c1c, #f87171) }
  label { font-weight: 600 }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; margin-top: 8px;
    padding: 0 12px; border-radius: 8px; font: inherit; font-size: 16px }
  input { border: 1px solid light-dark(#6b7280, #9ca3af); background: none; color: inherit }
  button { margin-top: 16px; border: 0; font-weight: 600; cursor: pointer;
    background: light-dark(#0f172a, #e2e8f0); color: light-dark(#fff, #0f172a) }
</style>
<main>
  <h1>Demo account provider</h1>
  <p>Any name signs in as that account. There is no password.</p>
  <form method="post">
    <label for="account">Account name</label>
    <input id="account" name="account" type="text" maxlength="200" autocapitalize="none" required autofocus>
    ${problem ? '<p role="alert">Type a name of 1 to 200 characters.</p>' : ''}
    <button type="submit">Sign in</button>
  </form>
</main>
</html>`;
