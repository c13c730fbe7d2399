import type { NotificationContent } from '@lotbook/core';

const CONTAINER_ID = 'notification-banners';
const DISPLAY_DURATION_MS = 20_000;

function appendElement(parent: HTMLElement, tagName: string, text = ''): HTMLElement {
  const element = document.createElement(tagName);
  element.textContent = text;
  return parent.appendChild(element);
}

function createContainer(): HTMLElement {
  const container = appendElement(document.body, 'div');
  container.id = CONTAINER_ID;
  container.role = 'log';
  container.ariaLabel = 'Notifications';
  return container;
}

/** Draws the banner that a phone shows over the app. */
export function showNotificationBanner(
  { title, body }: NotificationContent,
  onTap: () => void,
): void {
  const container = document.getElementById(CONTAINER_ID) ?? createContainer();
  const banner = appendElement(container, 'button');
  appendElement(banner, 'small', 'Lotbook · now');
  appendElement(banner, 'strong', title);
  appendElement(banner, 'span', body);
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}
