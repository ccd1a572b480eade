import { Action } from '../components/common/Action.js';
import { Callout } from '../components/common/Callout.js';
import { Disclaimer } from '../components/common/Disclaimer.js';
import { Panel } from '../components/common/Panel.js';
import { Column, Screen } from '../components/common/Screen.js';
import { text } from '../i18n/index.js';

export function CrashScreen({ resetErrorBoundary }) {
  return (
    <Screen footer={<Action driving label={text.app.retry} onPress={() => resetErrorBoundary()} />}>
      <Column>
        <Callout tone="alert" title={text.crash.title} message={text.crash.body} />
        <Panel title={text.notice.title}>
          <Disclaimer />
        </Panel>
      </Column>
    </Screen>
  );
}
