import type {
  ForgotPasswordInput,
  JoinFamilyInput,
  LoginInput,
  ResetPasswordInput,
  SignUpInput,
  UpdateAccountInput,
} from '@/domain/account';
import type { Changes, WriteResponse } from '@/domain/changes';
import type { SavedItemKind } from '@/domain/familyData';
import type { FamilyDetails } from '@/domain/inputs';
import type { MediaUrls } from '@/domain/media';
import type { Operation } from '@/domain/operations';
import type { Artwork, Family, User } from '@/domain/records';

import type { UploadPart } from '../device/platform';
import type { Result } from '../result';

export type Credentials = { token: string; user: User };

export type OperationRequest = {
  familyId: string;
  /** The idempotency key: the server applies each id at most once. */
  operationId: string;
  operation: Operation;
  cursor: string;
};

export type MediaUpload = { familyId: string; mediaId: string; file: UploadPart };

/** What expo-image or a download needs to fetch a `mediaUrl` or `thumbUrl`. */
export type MediaSource = { uri: string; headers: Record<string, string> };

/** The routes that need a session token. No method throws. */
export type AuthorizedBackend = {
  logOut(): Promise<Result>;
  getAccount(): Promise<Result<User>>;
  updateAccount(input: UpdateAccountInput): Promise<Result<User>>;
  deleteAccount(): Promise<Result>;

  createFamily(input: FamilyDetails): Promise<Result<Family>>;
  joinFamily(input: JoinFamilyInput): Promise<Result<Family>>;
  deleteFamily(familyId: string): Promise<Result>;
  regenerateInviteCode(familyId: string): Promise<Result<Family>>;
  transferOwnership(familyId: string, memberId: string): Promise<Result<Family>>;
  removeMember(familyId: string, memberId: string): Promise<Result>;

  /** The value is null when nothing has changed since `cursor`. */
  getChanges(familyId: string, cursor: string | null): Promise<Result<Changes | null>>;
  sendOperation(request: OperationRequest): Promise<Result<WriteResponse>>;
  getArtwork(familyId: string, kind: SavedItemKind, id: string): Promise<Result<Artwork>>;

  uploadMedia(upload: MediaUpload): Promise<Result<MediaUrls>>;
  getMediaSource(relativeUrl: string): MediaSource;
};

/** The Merrynook API. No method throws. */
export type Backend = {
  signUp(input: SignUpInput): Promise<Result<Credentials>>;
  logIn(input: LoginInput): Promise<Result<Credentials>>;
  requestPasswordReset(input: ForgotPasswordInput): Promise<Result>;
  resetPassword(input: ResetPasswordInput): Promise<Result<Credentials>>;
  authorize(token: string): AuthorizedBackend;
};
