/** The Paywall's header, which is the same in both appearances. */
export const PAYWALL_COLORS = {
  gradient: ['#2563EB', '#4F46C8', '#764BA2'],
  closeButton: 'rgba(15, 23, 42, 0.35)',
} as const;
