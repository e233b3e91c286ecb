import type { Seeder } from './cast';

export const supportSeeder: Seeder = {};
