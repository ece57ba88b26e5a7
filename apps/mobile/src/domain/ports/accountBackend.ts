import type {
  NewCodeRequest,
  PurchaseResponse,
  RecoverRequest,
  RegisterRequest,
  SignInRequest,
  SyncRequest,
  SyncResponse,
} from '@lts/protocol';

/** The calls that sign in keep the account's token for all later requests. */
export interface AccountBackend {
  /** False too once the server has refused the token. */
  isSignedIn(): Promise<boolean>;
  register(request: RegisterRequest): Promise<void>;
  signIn(request: SignInRequest): Promise<void>;
  recover(request: RecoverRequest): Promise<void>;
  checkCode(recoveryProof: string): Promise<void>;
  replaceCode(request: NewCodeRequest): Promise<void>;
  /** Works offline too, since the token is dropped either way. */
  signOut(): Promise<void>;
  deleteAccount(password: string): Promise<void>;
  confirmPurchase(receipt: string): Promise<PurchaseResponse>;
  sync(request: SyncRequest): Promise<SyncResponse>;
}
