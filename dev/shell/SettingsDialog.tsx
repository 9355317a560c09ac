import {
  PERMISSION_NAMES,
  PERMISSION_STATUSES,
  type PermissionName,
  type PermissionStatus,
} from '../browser/deviceState';
import {
  parsePermissionStatus,
  readPermissionStatus,
  writePermissionStatus,
} from '../browser/permissions';
import { ShellDialog } from './ShellDialog';

const PERMISSION_LABELS: Record<PermissionName, string> = {
  camera: 'Camera',
  notifications: 'Notifications',
};

const STATUS_LABELS: Record<PermissionStatus, string> = {
  undetermined: 'Ask next time',
  granted: 'Allowed',
  denied: 'Denied',
};

export function SettingsDialog() {
  return (
    <ShellDialog title="System settings" actions={<button>Return to Merrynook</button>}>
      {PERMISSION_NAMES.map((name) => (
        <label key={name} className="shell-setting">
          {PERMISSION_LABELS[name]}
          <select
            defaultValue={readPermissionStatus(name)}
            onChange={({ target }) =>
              writePermissionStatus(name, parsePermissionStatus(target.value))
            }
          >
            {PERMISSION_STATUSES.map((status) => (
              <option key={status} value={status}>
                {STATUS_LABELS[status]}
              </option>
            ))}
          </select>
        </label>
      ))}
      <p>Location follows this browser’s own site settings.</p>
    </ShellDialog>
  );
}
