// Android and browsers bring the focused field into view by themselves.
export { ScrollView as FormScrollView } from 'react-native';
