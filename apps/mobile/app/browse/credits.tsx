import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '@/components/shared/Card';
import LinkRow from '@/components/shared/LinkRow';
import QueryView from '@/components/shared/QueryView';
import Screen from '@/components/shared/Screen';
import Sheet from '@/components/shared/Sheet';
import Text from '@/components/shared/Text';
import { useGeoPack } from '@/lib/queries/places';

const WEB_ADDRESS = /(https:\/\/[!-~]+)/;

function withLinks(source: string): (string | ReactElement)[] {
  return source.split(WEB_ADDRESS).map((part) =>
    WEB_ADDRESS.test(part) ? (
      <Text
        key={part}
        role="link"
        color="leaf"
        className="underline"
        onPress={() => void openURL(part)}
      >
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

export default function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  const pack = useGeoPack();
  const [licence, setLicence] = useState<{ name: string; text: string }>();
  return (
    <Screen title={t('geo.credits.title')}>
      <QueryView query={pack}>
        {({ credits }) => (
          <>
            <Card title={t('geo.credits.sources')} className="gap-3">
              {credits.sources.map((source) => (
                <Text key={source}>{withLinks(source)}</Text>
              ))}
            </Card>
            <Card title={t('geo.credits.licences')}>
              {credits.licences.map((each) => (
                <LinkRow key={each.name} label={each.name} onPress={() => setLicence(each)} />
              ))}
            </Card>
          </>
        )}
      </QueryView>
      <Sheet
        visible={Boolean(licence)}
        title={licence?.name ?? ''}
        onClose={() => setLicence(undefined)}
      >
        <Text variant="caption">{licence?.text}</Text>
      </Sheet>
    </Screen>
  );
}
