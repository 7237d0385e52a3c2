// Nearby: the switch and the nickname, then who is near and who is visiting.

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { nicknameSchema } from '@pawchime/shared/nearby/messages';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CatSprite from '../../components/CatSprite';
import FormField from '../../components/FormField';
import LeaveGuard from '../../components/LeaveGuard';
import RowList from '../../components/RowList';
import Screen from '../../components/Screen';
import SwitchRow from '../../components/SwitchRow';
import { MASCOT } from '../../config/mascot';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useStore } from '../../hooks/useStore';
import { SPACE } from '../../theme/theme';
import PeopleNear from './PeopleNear';
import VisitingCats from './VisitingCats';
import VisitLog from './VisitLog';

const nearbyFormSchema = z.object({ nickname: nicknameSchema });

export default function NearbyScreen() {
  const { t } = useTranslation();
  const { nearby, settings } = useServices();
  const isOn = useStore(state => state.settings.nearbyOn);
  const nickname = useStore(state => state.settings.nickname);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: standardSchemaResolver(nearbyFormSchema),
    defaultValues: { nickname },
  });

  const withNickname = (save: (nickname: string) => Promise<void>) =>
    handleSubmit(async form => {
      Keyboard.dismiss();
      await save(form.nickname);
      reset(form);
    });
  const handleRename = useAction(
    withNickname(typed => settings.change({ nickname: typed }))
  );
  const handleOn = useAction(withNickname(nearby.switchOn));
  const handleOff = useAction(() => settings.change({ nearbyOn: false }));

  return (
    <Screen
      title={t('settings.nearby')}
      footer={
        formState.isDirty && (
          <Button label={t('common.save')} onPress={handleRename} />
        )
      }
    >
      <View style={styles.intro}>
        <CatSprite
          cat={MASCOT}
          scale={3}
          facing="right"
          animation={isOn ? 'walk' : 'loaf'}
        />
        <AppText style={styles.introText}>{t('nearby.intro')}</AppText>
      </View>
      <FormField
        control={control}
        name="nickname"
        label={t('nearby.nickname')}
        hint={t('nearby.nicknameHint')}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => handleRename()}
      />
      <RowList>
        <SwitchRow
          title={t('nearby.switch')}
          subtitle={t('nearby.privacy')}
          value={isOn}
          onChange={on => (on ? handleOn() : handleOff())}
        />
      </RowList>
      {isOn && <PeopleNear />}
      <VisitingCats />
      <VisitLog />
      <LeaveGuard hasChanges={formState.isDirty} isFinished={false} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: 'row', alignItems: 'center', gap: SPACE.l },
  introText: { flex: 1 },
});
