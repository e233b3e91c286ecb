import type { Seeder } from './cast';

export const surveySeeder: Seeder = {};
