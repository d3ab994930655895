import { z } from 'zod';
import {
    companyRecord,
    membershipRecord,
    notificationSettings,
    userRecord,
} from '../account-records.js';
import {
    email,
    givenPassword,
    locale,
    orNull,
    password,
    resetCode,
    text,
} from '../fields.js';

const displayName = text(100);
const session = z.object({ token: z.string(), user: userRecord });

export const register = {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account and sign in',
    body: z.object({
        email,
        password,
        displayName: orNull(displayName).optional(),
        locale: locale.default('en'),
    }),
    status: 201,
    reply: session,
};

export const login = {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    body: z.object({ email, password: givenPassword }),
    status: 200,
    reply: session,
};

export const logout = {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this session',
    status: 204,
};

export const requestReset = {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Mail a reset code, if the address has an account',
    body: z.object({ email }),
    status: 202,
};

export const confirmReset = {
    method: 'POST',
    path: '/auth/reset/confirm',
    summary: 'Set a new password with a reset code, and end other sessions',
    body: z.object({ email, code: resetCode, password }),
    status: 200,
    reply: session,
};

export const getMe = {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user and their companies',
    status: 200,
    reply: z.object({
        user: userRecord,
        memberships: z.array(
            membershipRecord.extend({
                company: companyRecord,
                soleManager: z.boolean(),
            }),
        ),
    }),
};

export const updateMe = {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the name, language or notification toggles',
    body: z
        .object({
            displayName,
            locale,
            notifications: notificationSettings.partial(),
        })
        .partial(),
    status: 200,
    reply: userRecord,
};

export const changePassword = {
    method: 'POST',
    path: '/me/password',
    summary: 'Change the password, and end other sessions',
    body: z.object({ currentPassword: givenPassword, password }),
    status: 204,
};

export const deleteAccount = {
    method: 'DELETE',
    path: '/account',
    summary: 'Delete the user and their memberships. Company data stays',
    status: 204,
};
