import { useState } from 'react';
import { useSelector } from 'react-redux';
import { POLICY_PATH, privacyPolicy } from '../../../contract/privacyPolicy';
import {
  Dialog,
  Heading,
  Icon,
  MenuRow,
  MessageCard,
  Note,
  Page,
  Row,
  RowText,
  useWording,
} from '../../components/common';
import { PublisherRows, Screen } from '../../components/feed';
import { usePrivacy } from '../../components/shell';
import { openInBrowser } from '../../device';
import { selectLanguage } from '../../redux';
import { RequestLog } from './RequestLog';
import { StoredData } from './StoredData';

function EraseRow() {
  const { t } = useWording();
  const { eraseEverything } = usePrivacy();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <MenuRow icon="trash-2" tone="danger" title={t('privacy.erase')} onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog
          title={t('privacy.erase')}
          body={t('privacy.eraseBody')}
          confirm={{ title: t('privacy.eraseConfirm'), tone: 'danger', onPress: eraseEverything }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function PrivacyScreen() {
  const { t } = useWording();
  const { origin, log } = usePrivacy().feed;
  const language = useSelector(selectLanguage);
  const { title, promise, summary, sections } = privacyPolicy[language];
  return (
    <Screen>
      <Page>
        <MessageCard icon="shield" title={promise} body={summary} />
        {[sections.requests, sections.server].map(({ heading, text }) => (
          <Row key={heading}>
            <RowText title={heading} description={text} />
          </Row>
        ))}
        <MenuRow
          icon="file-text"
          title={title}
          description={t('privacy.policyHint')}
          right={<Icon name="external-link" />}
          onPress={() => openInBrowser(`${origin}${POLICY_PATH}#${language}`)}
        />
        <PublisherRows />
        <Heading title={t('privacy.stored')} />
        <StoredData />
        <Note>{t('privacy.alsoStored')}</Note>
        <EraseRow />
        <Heading title={t('privacy.address')} />
        <Row>
          <RowText title={origin} />
        </Row>
        <RequestLog log={log} />
      </Page>
    </Screen>
  );
}
