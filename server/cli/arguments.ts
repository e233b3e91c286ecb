import { InvalidArgumentError } from 'commander';
import { emailSchema } from '../../contract/accounts/schemas';
import { findMemberByEmail, type Member } from '../accounts/members.queries';
import type { Sql } from '../libs/database';
import { Problem } from '../libs/problem';
import type { Partner } from '../partners/partners.config';

export const wholeNumber =
  (max: number) =>
  (text: string): number => {
    if (!/^[1-9]\d*$/.test(text) || Number(text) > max) {
      throw new InvalidArgumentError(`Give a whole number from 1 to ${max}.`);
    }
    return Number(text);
  };

export const memberWithEmail = async (
  sql: Sql,
  typed: string,
): Promise<Member> => {
  const email = emailSchema.safeParse(typed).data;
  const member = email && (await findMemberByEmail(sql, email));
  if (!member) {
    throw new Problem(`Nobody has signed up as ${typed}.`);
  }
  return member;
};

export const partnerWithId = (partners: Partner[], id: string): Partner => {
  const partner = partners.find(candidate => candidate.id === id);
  if (!partner) {
    const known = partners.map(candidate => candidate.id).join(', ');
    throw new Problem(`No partner is "${id}". There are: ${known || 'none'}.`);
  }
  return partner;
};
