export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 568 },
  landscapePhone: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
};
