import type { KioskSettings } from '@form-kiosk/domain';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useServices } from '../../../services/useServices';
import { replaceKioskSettings } from './replaceKioskSettings';

export interface SettingsEditor {
  settings: KioskSettings;
  hasSaveFailed: boolean;
  /** Shows the change at once and stores all settings, so it also repeats a failed save. */
  updateSettings(changes: Partial<KioskSettings>): void;
}

export function useSettingsEditor(formId: string, storedSettings: KioskSettings): SettingsEditor {
  const services = useServices();
  const [settings, setSettings] = useState(storedSettings);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  // A logo import finishes later than the render that started it, and must not undo newer changes.
  const latestSettings = useRef(settings);
  const { mutate: saveSettings } = useMutation({
    mutationFn: (next: KioskSettings) => replaceKioskSettings(services, formId, next),
    onSuccess: () => setHasSaveFailed(false),
    onError: () => setHasSaveFailed(true),
  });

  function updateSettings(changes: Partial<KioskSettings>): void {
    latestSettings.current = { ...latestSettings.current, ...changes };
    setSettings(latestSettings.current);
    saveSettings(latestSettings.current);
  }

  return { settings, hasSaveFailed, updateSettings };
}
