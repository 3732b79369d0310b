import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { tw } from '../../styles/theme';

const VARIANTS = {
  caption: 'font-body text-xs text-muted',
  small: 'font-body text-sm text-ink',
  body: 'font-body text-base text-ink',
  label: 'font-title text-sm text-ink',
  strong: 'font-title text-base text-ink',
  heading: 'font-title text-lg text-ink',
  title: 'font-title text-xl text-ink',
  figure: 'font-title text-2xl text-ink',
  hero: 'font-title text-3xl text-ink',
};

// Type that is large already grows less with the phone's text size, so that an amount stays on one line.
const MOST_GROWTH = { title: 1.6, figure: 1.4, hero: 1.15 };

/** `color` is a name from the palette. */
function Text({ variant = 'body', color, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      style={[tw.style(VARIANTS[variant], color && `text-${color}`), style]}
      {...props}
    />
  );
}

export default memo(Text);
