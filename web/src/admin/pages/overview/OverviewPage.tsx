import { canEditCollection } from '@kezek/domain';
import { Badge, Box, Button, Group, Paper, Progress, SimpleGrid, Text, ThemeIcon, Title } from '@mantine/core';
import {
  ArrowRight,
  Calendar,
  Category,
  MessageQuestion,
  People,
  Profile2User,
  Reserve,
  ScanBarcode,
  TickCircle,
} from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Page } from '../../components/Page';
import { useSession } from '../../data/contexts';
import { useCurrentRecordCounts } from '../../data/documents';

/** In the order in which a new business needs them. The first admin does not complete the first step. */
const SETUP_STEPS = [
  { name: 'employees', path: '/employees', icon: Profile2User, requiredCount: 2 },
  { name: 'dishes', path: '/menu', icon: Reserve, requiredCount: 1 },
  { name: 'tables', path: '/tables', icon: Category, requiredCount: 1 },
  { name: 'shifts', path: '/shifts', icon: Calendar, requiredCount: 1 },
  { name: 'checkPoints', path: '/check-points', icon: ScanBarcode, requiredCount: 1 },
  { name: 'windows', path: '/queue', icon: People, requiredCount: 1 },
  { name: 'requestTypes', path: '/request-types', icon: MessageQuestion, requiredCount: 1 },
] as const;

export function OverviewPage(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const enabledSteps = SETUP_STEPS.filter(({ name }) => canEditCollection(session, name));
  const counts = useCurrentRecordCounts(enabledSteps.map(({ name }) => name));
  const steps = enabledSteps.map((step, index) => {
    const count = counts[index] ?? 0;
    return { ...step, count, isDone: count >= step.requiredCount };
  });
  const doneCount = steps.filter((step) => step.isDone).length;
  const nextStep = steps.find((step) => !step.isDone);
  const progressText = t('overview.progress', { doneCount, stepCount: steps.length });

  return (
    <Page title={session.business.name} subtitle={t(nextStep ? 'overview.subtitle' : 'overview.ready')}>
      {nextStep && (
        <Paper component="section" aria-label={t('overview.nextStep')} p={24}>
          <Group justify="space-between" mb="lg">
            <Box flex="1 1 240px">
              <Text size="xs" fw={600} c="dimmed">
                {progressText}
              </Text>
              <Title order={2} fz={22}>
                {t(`overview.steps.${nextStep.name}.task`)}
              </Title>
            </Box>
            <Button component={Link} to={nextStep.path} rightSection={<ArrowRight size={18} />}>
              {t('overview.nextStep')}
            </Button>
          </Group>
          <Progress value={(doneCount / steps.length) * 100} color="var(--brand)" size={10} aria-label={progressText} />
        </Paper>
      )}
      <SimpleGrid cols={{ base: 1, xs: 2, md: 3, lg: 4 }} spacing={12}>
        {steps.map(({ name, path, icon: StepIcon, count, isDone }) => (
          <Paper key={name} component={Link} to={path} p={20} c="inherit" className="mantine-focus-auto mantine-active">
            <Group justify="space-between" align="flex-start" mb="md">
              <ThemeIcon variant="light" color="accent" size={44}>
                <StepIcon size={22} />
              </ThemeIcon>
              <Badge
                color={isDone ? 'success' : 'warning'}
                leftSection={isDone && <TickCircle size={14} variant="Bold" />}
              >
                {t(isDone ? 'common.done' : 'overview.pending')}
              </Badge>
            </Group>
            <Text fz={32} fw={800} lh={1.2}>
              {count}
            </Text>
            <Text size="sm" c="dimmed" fw={500}>
              {t(`overview.steps.${name}.label`)}
            </Text>
          </Paper>
        ))}
      </SimpleGrid>
    </Page>
  );
}
