import { Platform } from 'react-native';

/** Call it as a drag ends. A browser follows a drag with the mouse by a click on whatever was under it. */
export function swallowDragClick(): void {
  if (Platform.OS !== 'web') return;
  const swallow = (click: Event): void => click.stopPropagation();
  window.addEventListener('click', swallow, true);
  setTimeout(() => window.removeEventListener('click', swallow, true));
}
