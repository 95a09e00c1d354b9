export { Modal as SheetWindow } from 'react-native';
