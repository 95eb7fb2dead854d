import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { RepositoryContext } from '../contexts/RepositoryContext';
import { SettingsContext } from '../contexts/SettingsContext';
import type { Settings } from '../domain/settings/records';
import { readSettings } from '../domain/settings/settings';
import { useStorage } from '../hooks/useServices';
import type { Repository } from '../services/repository';

/** Renders `children` once the database is open and the settings have been read. */
export default function RepositoryProvider({
  children,
}: PropsWithChildren): ReactElement | null {
  const storage = useStorage();
  const { showBoundary } = useErrorBoundary();
  const [repository, setRepository] = useState<Repository>();
  const [settings, setSettings] = useState<Settings>();

  useEffect(() => {
    storage.open().then(setRepository, showBoundary);
  }, [storage, showBoundary]);

  useEffect(
    () =>
      repository?.observe(readSettings, {
        onValue: setSettings,
        onError: showBoundary,
      }),
    [repository, showBoundary],
  );

  if (!repository || !settings) {
    return null;
  }
  return (
    <RepositoryContext value={repository}>
      <SettingsContext value={settings}>{children}</SettingsContext>
    </RepositoryContext>
  );
}
