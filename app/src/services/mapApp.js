import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { mapLink } from './mapLink';

export const openInMapApp = (address) => openURL(mapLink(address, { isAndroid: Platform.OS === 'android' }));
