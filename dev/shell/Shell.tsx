import { useStore } from 'zustand';

import { NotificationBanner } from './NotificationBanner';
import { PermissionDialog } from './PermissionDialog';
import { SettingsDialog } from './SettingsDialog';
import { ShareDialog } from './ShareDialog';
import { shellStore } from './shellStore';

/** The user interface that an operating system would draw over the app. */
export function Shell() {
  const { dialog, banner } = useStore(shellStore);

  return (
    <>
      {banner && <NotificationBanner banner={banner} />}
      {dialog?.type === 'share' && <ShareDialog key={dialog.id} item={dialog.item} />}
      {dialog?.type === 'permission' && <PermissionDialog key={dialog.id} name={dialog.name} />}
      {dialog?.type === 'settings' && <SettingsDialog key={dialog.id} />}
    </>
  );
}
