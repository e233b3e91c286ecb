import type { Seeder } from './cast';

export const payoutSeeder: Seeder = {};
