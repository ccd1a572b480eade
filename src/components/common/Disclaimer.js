import { Text } from 'react-native-paper';
import { text } from '../../i18n/index.js';

export function Disclaimer() {
  return (
    <>
      <Text variant="bodyMedium">{text.notice.advisory}</Text>
      <Text variant="bodyMedium">{text.notice.keepCarSystem}</Text>
      <Text variant="bodyMedium">{text.notice.notMedical}</Text>
    </>
  );
}
