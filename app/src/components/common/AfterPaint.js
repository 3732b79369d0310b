import { useIsPainted } from '../../utils/useIsPainted';

/** Draws its children just after what is around them: a screen's body, or what lies below the fold. */
export default function AfterPaint({ children }) {
  return useIsPainted() && children;
}
