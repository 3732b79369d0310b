import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { palette } from '../../styles/theme';

export default function Icon({ name, size = 22, color = 'muted', style }) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={palette[color]} style={style} />;
}
