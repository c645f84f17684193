export const colors = {
  night: '#0A0E19',
  card: '#141A29',
  raised: '#1C2336',
  border: '#272F45',
  outline: '#3D4660',
  ink: '#EEEDF2',
  soft: '#A3A8BA',
  glow: '#FF8A5C',
  alarm: '#FF7A85',
};

export const feelingColors = {
  calm: '#5ED6BC',
  tired: '#B9AEDC',
  hopeful: '#F4D467',
  sad: '#62A3FF',
  anxious: '#F584C4',
};

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const radii = { sm: 12, md: 16, pill: 999 };
export const sizes = { touchTarget: 44, button: 54, icon: 20, avatar: 36, maxAppWidth: 480 };

export const fonts = {
  serif: 'PlayfairDisplay_400Regular',
  serifItalic: 'PlayfairDisplay_400Regular_Italic',
  sans: 'DMSans_400Regular',
  sansBold: 'DMSans_600SemiBold',
};

export const MAX_DISPLAY_FONT_SCALE = 1.25;

export const typography = {
  wordmark: { fontFamily: fonts.serif, fontSize: 42, lineHeight: 54, color: colors.glow },
  title: {
    fontFamily: fonts.serif,
    fontVariant: ['lining-nums'],
    fontSize: 28,
    lineHeight: 38,
    color: colors.ink,
  },
  heading: { fontFamily: fonts.serif, fontSize: 20, lineHeight: 28, color: colors.ink },
  pulse: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 27, color: colors.ink },
  aside: { fontFamily: fonts.serifItalic, fontSize: 16, lineHeight: 24, color: colors.soft },
  numeral: { fontFamily: fonts.sans, fontSize: 48, lineHeight: 58, color: colors.ink },
  strong: { fontFamily: fonts.sansBold, fontSize: 15, lineHeight: 21, color: colors.ink },
  body: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 23, color: colors.ink },
  caption: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 18, color: colors.soft },
  tab: { fontFamily: fonts.sans, fontSize: 12, lineHeight: 16, color: colors.soft },
  label: {
    fontFamily: fonts.sansBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
    color: colors.soft,
  },
};

/** Appends an alpha channel to a #RRGGBB colour. */
export function applyOpacity(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
