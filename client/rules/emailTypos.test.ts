import { suggestAddress } from './emailTypos';

test.each(['gmial.com', 'GMAIL.CON', 'gmal.com', 'gamil.com '])('%s is taken for gmail.com', (domain) => {
  expect(suggestAddress(`o'ana+1@${domain}`)).toEqual({ email: "o'ana+1@gmail.com", domain: 'gmail.com' });
});

test.each(['gmail.com', 'ymail.com', 'mtel.ba', 'bih.net.ba', 'hotmail.rs', 'pošta.ba', 'g', '', '\ud83d'])(
  '%j gets no hint',
  (domain) => expect(suggestAddress(`ana@${domain}`)).toBeUndefined(),
);
