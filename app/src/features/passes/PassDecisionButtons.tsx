import type { VisitPass } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CommandButton } from '../../common/CommandButton';
import { Button, type ButtonProps } from '../../components/Button';
import { layoutStyles } from '../../components/layoutStyles';

interface PassDecisionButtonsProps extends Pick<ButtonProps, 'size'> {
  pass: VisitPass;
  onRefusePress: (pass: VisitPass) => void;
}

export function PassDecisionButtons({ pass, size, onRefusePress }: PassDecisionButtonsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={layoutStyles.wrappingRow}>
      <Button
        label={t('passes.refuse')}
        accessibilityLabel={`${t('passes.refuse')}: ${pass.visitorName}`}
        variant={size === 'compact' ? 'secondary' : 'surface'}
        size={size}
        style={layoutStyles.grow}
        onPress={() => onRefusePress(pass)}
      />
      <CommandButton
        command="approvePass"
        input={{ passId: pass.id }}
        label={t('passes.approve')}
        accessibilityLabel={`${t('passes.approve')}: ${pass.visitorName}`}
        size={size}
        style={layoutStyles.grow}
      />
    </View>
  );
}
