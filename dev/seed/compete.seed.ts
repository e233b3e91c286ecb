import type { Seeder } from './cast';

export const competeSeeder: Seeder = {};
