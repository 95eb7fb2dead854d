import logger from '@nozbe/watermelondb/utils/common/logger';
import fc from 'fast-check';

logger.silence();
fc.configureGlobal({ seed: 20270108, numRuns: 300 });
