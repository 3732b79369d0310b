import Toast from 'react-native-toast-message';

export const showDone = (message) => Toast.show({ type: 'done', text1: message, visibilityTime: 2500 });
export const showError = (error) => Toast.show({ type: 'error', text1: error.message, visibilityTime: 6000 });
