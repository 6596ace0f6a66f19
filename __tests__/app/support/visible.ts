/**
 * Finds test ids in the renderer's plain tree. It hides what Testing Library's queries hide, and is
 * many times quicker, which matters to assertions that are retried.
 */
import { screen } from '@testing-library/react-native/pure';
import { StyleSheet } from 'react-native';

const isModal = node => node.props?.['aria-modal'] ?? node.props?.accessibilityViewIsModal;

const isHidden = ({ props }) =>
  props['aria-hidden'] ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants' ||
  StyleSheet.flatten(props.style)?.display === 'none';

function search(siblings, testId) {
  const modals = siblings.filter(isModal);
  return siblings
    .filter(node => node.props && !isHidden(node) && modals.every(modal => modal === node))
    .flatMap(node => [
      ...(node.props.testID === testId ? [node] : []),
      ...search(node.children ?? [], testId),
    ]);
}

export const allVisible = testId => search([screen.toJSON() ?? []].flat(), testId);

export function visible(testId) {
  const found = allVisible(testId);
  if (found.length !== 1) {
    throw new Error(`${found.length} things on screen have the test id ${testId}`);
  }
  return found[0];
}
