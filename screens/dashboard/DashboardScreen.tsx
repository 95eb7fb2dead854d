import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import ScreenFrame from '../../components/ScreenFrame';
import ScrollContent from '../../components/ScrollContent';
import Typography from '../../components/Typography';
import { formatDay } from '../../domain/days';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../navigation/types';
import BackupReminder from './BackupReminder';
import ChecklistCard from './ChecklistCard';
import LowStockSection from './LowStockSection';
import RecentLogsSection from './RecentLogsSection';
import ShortcutGrid from './ShortcutGrid';
import TodayPlanSection from './TodayPlanSection';
import UnfinishedSection from './UnfinishedSection';

export default function DashboardScreen({
  navigation,
}: RouteProps<'Dashboard'>): ReactElement {
  const { today } = useToday();
  return (
    <ScreenFrame>
      <View className="flex-row items-center gap-3 px-5 pb-2 pt-4">
        <View className="flex-1">
          <Typography variant="caption">{formatDay(today, 'full')}</Typography>
          <Typography variant="display" role="heading">
            Tarebook
          </Typography>
        </View>
        <IconButton
          label="Settings"
          icon={SettingsIcon}
          tone="neutral"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <ScrollContent>
        <ShortcutGrid />
        <UnfinishedSection />
        <TodayPlanSection today={today} />
        <LowStockSection />
        <ChecklistCard today={today} />
        <RecentLogsSection today={today} />
        <BackupReminder today={today} />
      </ScrollContent>
    </ScreenFrame>
  );
}
