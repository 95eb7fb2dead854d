import type { Repository } from '../services/repository';
import { useRepository } from './useServices';
import { useWrite } from './useWrite';

export function useAdjustStock(): Repository['adjustStock'] {
  const repository = useRepository();
  const runWrite = useWrite();
  return request => runWrite(() => repository.adjustStock(request));
}
