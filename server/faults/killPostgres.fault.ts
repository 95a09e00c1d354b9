import { testKillRounds } from './killRounds';

testKillRounds('postgres');
