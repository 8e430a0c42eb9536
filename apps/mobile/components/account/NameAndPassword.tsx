import type { Me } from '@food-rescue/core/contract/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '@/components/shared/Card';
import IconButton from '@/components/shared/IconButton';
import IconTile from '@/components/shared/IconTile';
import LinkRow from '@/components/shared/LinkRow';
import Text from '@/components/shared/Text';
import { setPassword, useChangeProfile } from '@/lib/queries/profile';
import EditSheet from './EditSheet';

export default function NameAndPassword({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<'name' | 'password' | null>(null);
  const change = useChangeProfile();
  const close = (): void => setEditing(null);
  return (
    <Card className="px-4 pb-1 pt-4">
      <View className="flex-row items-center gap-3 border-b border-line pb-4">
        <IconTile icon="person" size={56} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {me.displayName}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {me.email}
          </Text>
        </View>
        <IconButton
          icon="edit"
          variant="filled"
          label={t('account.profile.changeName')}
          onPress={() => setEditing('name')}
        />
      </View>
      <LinkRow
        icon="lock"
        label={t('account.profile.password')}
        onPress={() => setEditing('password')}
      />
      {editing === 'name' && (
        <EditSheet
          title={t('account.profile.changeName')}
          label={t('account.profile.name')}
          initial={me.displayName}
          autoComplete="name"
          save={(displayName) => change.mutateAsync({ displayName })}
          onClose={close}
        />
      )}
      {editing === 'password' && (
        <EditSheet
          title={t('account.profile.setPassword')}
          label={t('account.profile.newPassword')}
          hint={t('account.profile.passwordHint')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="new-password"
          save={setPassword}
          onClose={close}
        />
      )}
    </Card>
  );
}
