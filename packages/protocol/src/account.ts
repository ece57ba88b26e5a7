import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

/** NFKC, since a Japanese or Chinese keyboard may type full-width letters. */
export const emailSchema = z
  .string()
  .max(254)
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .pipe(z.email());
export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
/** Derived from the recovery code, which itself never leaves the device. */
const recoveryProofSchema = z.string().min(16).max(200);

export const registerRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  recoveryProof: recoveryProofSchema.optional(),
});
export type RegisterRequest = z.infer<typeof registerRequestSchema>;

export const signInRequestSchema = z.object({ email: emailSchema, password: passwordSchema });
export type SignInRequest = z.infer<typeof signInRequestSchema>;

/** `password` is the new one. */
export const recoverRequestSchema = registerRequestSchema.required();
export type RecoverRequest = z.infer<typeof recoverRequestSchema>;

export const codeCheckRequestSchema = z.object({ recoveryProof: recoveryProofSchema });

export const newCodeRequestSchema = codeCheckRequestSchema.extend({ password: passwordSchema });
export type NewCodeRequest = z.infer<typeof newCodeRequestSchema>;

export const deleteAccountRequestSchema = z.object({ password: passwordSchema });
