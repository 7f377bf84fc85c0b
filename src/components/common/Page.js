import { ScrollView, StyleSheet } from 'react-native';

export const Page = (props) => <ScrollView contentContainerStyle={styles.content} {...props} />;

const styles = StyleSheet.create({ content: { paddingBottom: 24 } });
