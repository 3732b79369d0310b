import { softShadow, tw } from '../../styles/theme';
import Button from './Button';

/** The pill over a list. Give that list `hasFloatingButton`, so that its last row scrolls clear. */
export default function FloatingButton(props) {
  return <Button isLarge style={[tw`absolute bottom-4 self-center rounded-full px-6`, softShadow]} {...props} />;
}
