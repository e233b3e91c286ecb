import type { Seeder } from './cast';

export const bonusSeeder: Seeder = {};
