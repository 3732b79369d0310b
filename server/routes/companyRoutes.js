import {
  companyEditSchema,
  inviteRedemptionSchema,
  memberEditSchema,
  newCompanySchema,
  newInviteSchema,
} from '#rules/schemas/companySchemas';
import { pageQuery } from '#rules/schemas/fields';
import { payTermsSchema } from '#rules/schemas/payTermsSchemas';
import { createCompany, editCompany, showMe } from '../controllers/companyController.js';
import { createInvite, redeemInvite } from '../controllers/inviteController.js';
import { editMember, listMembers, removeMember, setPayTerms } from '../controllers/memberController.js';

export const companyRoutes = [
  { route: 'GET /me', summary: 'The signed-in user, member and company', access: 'user', run: showMe },
  {
    route: 'POST /companies',
    summary: 'Start a company as its owner-operator',
    access: 'user',
    body: newCompanySchema,
    status: 201,
    run: createCompany,
  },
  {
    route: 'PATCH /company',
    summary: 'Edit company details and settings',
    access: 'admin',
    body: companyEditSchema,
    run: editCompany,
  },
  {
    route: 'POST /invites',
    summary: 'Generate an invite code',
    access: 'office',
    body: newInviteSchema,
    status: 201,
    run: createInvite,
  },
  {
    route: 'POST /invites/redeem',
    summary: 'Join a company',
    access: 'user',
    body: inviteRedemptionSchema,
    ownTransactions: true,
    run: redeemInvite,
  },
  {
    route: 'GET /members',
    summary: 'List members, removed ones included',
    access: 'member',
    query: pageQuery,
    run: listMembers,
  },
  {
    route: 'PATCH /members/:id',
    summary: 'Edit a profile or roles',
    access: 'member',
    body: memberEditSchema,
    run: editMember,
  },
  {
    route: 'DELETE /members/:id',
    summary: 'Remove a member, keeping their history',
    access: 'admin',
    run: removeMember,
  },
  {
    route: 'PUT /members/:id/pay-terms',
    summary: "Set a driver's pay terms",
    access: 'admin',
    body: payTermsSchema,
    run: setPayTerms,
  },
];
