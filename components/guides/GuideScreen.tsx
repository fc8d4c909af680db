import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { ReadOnlyNotice } from '@/components/contacts/ReadOnlyNotice';
import { SafetyButton } from '@/components/safety/SafetyButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { guideStrings } from '@/constants/strings/guides';
import { useSelectedContact } from '@/hooks/useContacts';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { getGuideInstructions, PHONE_TYPES, type Guide, type PhoneType } from '@/lib/guides';

import { GuideStatusControls } from './GuideStatusControls';
import { GuideSteps } from './GuideSteps';
import { GuideTopic } from './GuideTopic';
import { InstructionText } from './InstructionText';

export function GuideScreen({ guide }: { guide: Guide }): ReactElement {
  const contact = useSelectedContact();
  const openUrl = useOpenUrl();
  const [phoneType, setPhoneType] = useState<PhoneType>(
    Platform.OS === 'android' ? 'android' : 'ios',
  );
  const { name, deepLink } = guide;
  const { warning, saveFirst, steps, visibleEffects, limits, quieterOption } = getGuideInstructions(
    guide,
    phoneType,
  );

  return (
    <Screen
      header={
        <Header title={name}>
          <SafetyButton />
        </Header>
      }
      footer={contact && <GuideStatusControls contact={contact} platformId={guide.id} />}
    >
      {contact && <ReadOnlyNotice contact={contact} />}
      {guide.android && (
        <SegmentedControl
          label={guideStrings.phoneType}
          options={PHONE_TYPES}
          optionLabels={guideStrings.phoneTypes}
          value={phoneType}
          onChange={setPhoneType}
        />
      )}
      {warning && (
        <Notice icon="warning-outline" tone="urge" title={guideStrings.warning} message={warning} />
      )}
      <Card isFlush>
        <GuideTopic icon="camera-outline" tone="script" title={guideStrings.saveFirst}>
          <InstructionText text={saveFirst} />
        </GuideTopic>
      </Card>
      <Card isFlush>
        <GuideTopic icon="footsteps-outline" tone="accent" title={guideStrings.steps}>
          <GuideSteps steps={steps} />
          {deepLink && (
            <Button
              label={guideStrings.openApp}
              variant="tonal"
              icon="open-outline"
              isSmall
              onPress={() => openUrl(deepLink, guideStrings.openFailed(name))}
            />
          )}
          <Footnote text={guideStrings.menusMove} />
        </GuideTopic>
      </Card>
      <RowGroup>
        <GuideTopic icon="eye-outline" tone="urge" title={guideStrings.visibleEffects}>
          <InstructionText text={visibleEffects} />
        </GuideTopic>
        <GuideTopic icon="alert-circle-outline" tone="redFlag" title={guideStrings.limits}>
          <InstructionText text={limits} />
        </GuideTopic>
        {quieterOption && (
          <GuideTopic icon="volume-mute-outline" tone="success" title={guideStrings.quieterOption}>
            <InstructionText text={quieterOption} />
          </GuideTopic>
        )}
      </RowGroup>
    </Screen>
  );
}
