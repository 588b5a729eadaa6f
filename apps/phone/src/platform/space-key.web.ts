const CHOICES = '[role=radio], [role=checkbox], [role=switch], [role=tab]';

// React Native for Web lets the space bar press buttons only.
document.addEventListener('keydown', (event) => {
  const { target, key, repeat } = event;
  if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(CHOICES)) return;
  event.preventDefault();
  if (!repeat) target.click();
});

export {};
