import { idSchema, passwordSchema, z } from '../../domain/index.js';
import { defineCallable } from '../callable.js';
import {
  createUserAccount,
  resetUserPassword,
  setUserActive,
  updateUserAccount,
} from './user-accounts.js';

// The handlers validate the other fields, because imports and commands call them directly.
const userFieldsSchema = z.looseObject({ userId: idSchema });
const activationSchema = z.object({ userId: idSchema, active: z.boolean() });
const passwordResetSchema = z.object({ userId: idSchema, password: passwordSchema });

/** Returns the admin's functions for user accounts. Each replies `{ userId }`. */
export function createAccountFunctions(context) {
  const defineUserFunction = (schema, handler) =>
    defineCallable(context, { roles: ['admin'], schema }, async (...handlerArguments) => {
      const user = await handler(...handlerArguments);
      return { userId: user.id };
    });

  return {
    createUser: defineUserFunction(userFieldsSchema, createUserAccount),
    updateUser: defineUserFunction(userFieldsSchema, updateUserAccount),
    setUserActive: defineUserFunction(activationSchema, setUserActive),
    resetUserPassword: defineUserFunction(passwordResetSchema, resetUserPassword),
  };
}
