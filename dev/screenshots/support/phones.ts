export const largePhone = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export const smallPhone = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0, left: 0, right: 0 },
};

export type Phone = typeof largePhone;
