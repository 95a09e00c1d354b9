import { testKillRounds } from './killRounds';

testKillRounds('embedded');
