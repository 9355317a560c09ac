import type { PermissionName } from '../browser/deviceState';
import { writePermissionStatus } from '../browser/permissions';
import { ShellDialog } from './ShellDialog';

type PermissionDialogProps = { name: PermissionName };

const PROMPTS: Record<PermissionName, string> = {
  camera: 'Allow Merrynook to use the camera?',
  notifications: 'Allow Merrynook to send you notifications?',
};

export function PermissionDialog({ name }: PermissionDialogProps) {
  const actions = (
    <>
      <button onClick={() => writePermissionStatus(name, 'denied')}>Deny</button>
      <button onClick={() => writePermissionStatus(name, 'granted')}>Allow</button>
    </>
  );

  return <ShellDialog title={PROMPTS[name]} actions={actions} />;
}
