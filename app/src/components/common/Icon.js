import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { memo } from 'react';
import { palette } from '../../styles/theme';

function Icon({ name, size = 22, color = 'muted', style }) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={palette[color]} style={style} />;
}

export default memo(Icon);
