import type { Seeder } from './cast';

export const offerSeeder: Seeder = {};
