import { Image, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import icon from '../../assets/icon.png';
import { Action } from '../components/common/Action.js';
import { Disclaimer } from '../components/common/Disclaimer.js';
import { Panel } from '../components/common/Panel.js';
import { Row } from '../components/common/Row.js';
import { Column, Screen } from '../components/common/Screen.js';
import { GAP } from '../constants/layout.js';
import { text } from '../i18n/index.js';
import { setPreferences } from '../stores/preferences.js';

export function WelcomeScreen({ navigation, route }) {
  const footer =
    route.name === 'Welcome' ? (
      <Action label={text.welcome.start} onPress={() => setPreferences({ noticeSeen: true })} />
    ) : (
      <Action label={text.app.close} onPress={navigation.goBack} />
    );

  // The disclaimer comes first, so that a small phone shows it before "Start" can be pressed.
  return (
    <Screen footer={footer}>
      <Column>
        <View style={styles.heading}>
          <Image source={icon} aria-hidden style={styles.icon} />
          <View style={styles.name}>
            <Text variant="titleLarge" role="heading">
              {text.app.name}
            </Text>
            <Text variant="bodyMedium">{text.welcome.tagline}</Text>
          </View>
        </View>
        <Panel title={text.notice.title}>
          <Disclaimer />
        </Panel>
        <Panel>
          {text.welcome.points.map((point) => (
            <Row key={point.title} icon={point.icon} title={point.title} detail={point.body} />
          ))}
        </Panel>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: GAP.md, marginTop: GAP.md },
  icon: { width: 72, height: 72, borderRadius: GAP.md },
  name: { flex: 1 },
});
