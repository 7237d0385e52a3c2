// "Sandy Paws Bossa": a flute over nylon guitar, in G major.

const GROOVE = `
guitar | 3+5+7 5+7+9:.5 - 3+5+7 5+7+9:.5 | -:.5 3+5+7 -:.5 5+7+9 3+5+7:.5 -:.5 |
rim    | x:1.5 x:1.5 x                   | - x:1.5 x:1.5                       |
bass   | 1:1.5 1:.5 5:1.5 5:.5 |
shaker | x:.5 x:.5 x:.5 x:.5 x:.5 x:.5 x:.5 x:.5 |
`;

export const SEASIDE = `
tempo 128
beats 4
echo 0.45
voice melody flute   0.7
voice guitar guitar  0.32 G3
voice bass   upright 0.66 E2
voice shaker shaker  0.5
voice rim    rim     1.4
form A A2 B A2 end

[A]
chords | Gmaj9                         | Gmaj9                    |
melody | B4:1.5 D5:.5 F#5 E5:.5 D5:.5  | F#5:1.5 D5:1.5 -         |
chords | A9                            | A9                       |
melody | B4:1.5 C#5:.5 G5 F#5:.5 D5:.5 | E5:3 -                   |
chords | Am9                           | D9                       |
melody | C5:1.5 E5:.5 G5 F#5:.5 E5:.5  | F#5:1.5 E5 C5:.5 A4      |
chords | Bm7                           | D9                       |
melody | D5:1.5 B4:2.5                 | -:2.5 F#4:.5 G4:.5 A4:.5 |
${GROOVE}

[A2]
chords | Gmaj9                        | G9                 |
melody | B4:1.5 D5:.5 F#5 E5:.5 D5:.5 | A5:1.5 F5:1.5 -    |
chords | Cmaj9                        | F9                 |
melody | E5:1.5 G5:.5 B5 A5:.5 G5:.5  | G5:1.5 Eb5:1.5 -   |
chords | Em9                          | Am9                |
melody | D5:1.5 E5:.5 F#5 G5          | E5:1.5 C5 B4:.5 A4 |
chords | D9                           | Gmaj9              |
melody | C5:.5 E5 D5 C5:.5 A4         | B4:3 -             |
${GROOVE}

[B]
chords | Dm9                  | G9                 |
melody | -:.5 A5 A5:.5 F5 E5  | D5:.5 E5 B4:2.5    |
chords | Cmaj9                | Cmaj9              |
melody | -:.5 G5 G5:.5 E5 D5  | B4:.5 D5 E5:2.5    |
chords | Em9                  | A9                 |
melody | -:.5 B5 B5:.5 G5 F#5 | E5:.5 F#5 C#5:2.5  |
chords | Am9                  | D7b9               |
melody | C5:.5 E5 G5 E5:.5 C5 | Eb5:1.5 C5:.5 A4 - |
${GROOVE}

[end]
chords | Gmaj9                 | Gmaj9 |
melody | B4:.5 D5 A5:2.5       | -:4   |
guitar | 3+5+7:1.5 3+5+7+9:2.5 | -:4   |
bass   | 5:1.5 1:2.5           | -:4   |
`;
