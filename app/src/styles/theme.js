import { StyleSheet } from 'react-native';
import { create } from 'twrnc';

export const palette = {
  white: '#FFFFFF',
  page: '#F5F7FA',
  line: '#E9ECEF',
  outline: '#CED4DA',
  hint: '#666F78',
  muted: '#495057',
  ink: '#212529',
  brand: '#60B876',
  action: '#377B48',
  steel: '#4682B4',
  green: '#295C36',
  'green-tint': '#E5F4E9',
  amber: '#7A4B00',
  'amber-tint': '#FFF1D0',
  red: '#B3261E',
  'red-tint': '#FCE8E6',
  blue: '#2B5A82',
  'blue-tint': '#E4EEF7',
  grey: '#495057',
  'grey-tint': '#E9ECEF',
};

const tailwind = create({
  theme: {
    colors: { ...palette, black: '#000000', transparent: 'transparent' },
    fontFamily: { body: 'Mitr_400Regular', title: 'Mitr_500Medium' },
    fontSize: {
      xs: ['12px', '18px'],
      sm: ['14px', '21px'],
      base: ['16px', '24px'],
      lg: ['18px', '27px'],
      xl: ['20px', '30px'],
      '2xl': ['24px', '34px'],
      '3xl': ['32px', '44px'],
    },
  },
});

// A browser turns a style from a StyleSheet into shared CSS classes, and any other into properties of each element.
const shared = (style) => StyleSheet.create({ style }).style;
const knownStyles = new Map();

function styleOf(classes) {
  if (!knownStyles.has(classes)) knownStyles.set(classes, shared(tailwind.style(classes)));
  return knownStyles.get(classes);
}

/** The style for a string of Tailwind classes. `tw.style` takes several strings, and skips what is falsy. */
export const tw = (strings, ...values) => styleOf(String.raw(strings, ...values));
tw.style = (...classes) => styleOf(classes.filter(Boolean).join(' '));

export const softShadow = shared({ boxShadow: '0 1px 4px rgba(0, 0, 0, 0.1)' });

/** Keeps content a readable width in a desktop browser. */
export const readableColumn = tw`w-full max-w-3xl self-center`;
