import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import ListRow from '../../components/ListRow';
import Typography from '../../components/Typography';
import { formatDecimal } from '../../domain/numbers/formatNumber';
import type { ProductionLog } from '../../domain/production/records';
import { joinDetails } from '../../domain/text';
import type { Navigation } from '../../navigation/types';

interface LogRowProps {
  log: ProductionLog;
  dayLabel?: string;
}

function LogRow({ log, dayLabel }: LogRowProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  return (
    <ListRow
      icon={log.productName}
      title={log.productName}
      caption={joinDetails(dayLabel, log.bakerName)}
      value={formatDecimal(log.quantity)}
      badge={
        log.yieldLabel !== '' && (
          <Typography variant="caption" className="text-right">
            {log.yieldLabel}
          </Typography>
        )
      }
      onPress={() => navigation.navigate('LogEdit', { logId: log.id })}
    >
      {log.notes !== '' && (
        <Typography variant="caption" numberOfLines={2}>
          {log.notes}
        </Typography>
      )}
    </ListRow>
  );
}

export default memo(LogRow);
