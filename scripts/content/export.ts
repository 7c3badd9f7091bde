import { compileBanks } from '@/content/pipeline/compile';
import { exported } from '@/content/pipeline/exported';
import { openBank } from '@/domain/questions/bank';

const questions = compileBanks().flatMap((bank) => openBank(bank).questions);
console.log(questions.map((question) => JSON.stringify(exported(question))).join('\n'));
