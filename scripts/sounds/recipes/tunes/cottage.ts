// "Yarn Ball Waltz": a music box in F major, with a middle in D minor.

export const COTTAGE = `
tempo 100
beats 3
echo 0.6
voice melody musicbox 1
voice comb   musicbox 0.36 C4
voice bass   harp     0.64 C3
form A A2 B A2 end

[A]
chords | F                | Am               | Bb                | F       |
melody | C5 F5 A5         | C6:1.5 Bb5:.5 A5 | Bb5 D6 Bb5        | A5:2 F5 |
chords | Gm               | Dm               | G7                | C7      |
melody | G5:1.5 A5:.5 Bb5 | A5 F5 D5         | D5:.5 E5:.5 G5 B5 | C6:2 -  |
comb   | - 3+5 3+5  |
bass   | 1:2.5 -:.5 |

[A2]
chords | F                | Am              | Bb                | Bbm       |
melody | C5 F5 A5         | C6:1.5 D6:.5 E6 | F6 D6 Bb5         | Db6:2 Bb5 |
chords | F                | Gm7             | C7                | F         |
melody | A5:1.5 Bb5:.5 C6 | Bb5 G5 D5       | E5:.5 F5:.5 G5 E5 | F5:2 -    |
comb   | - 3+5 1+3  |
bass   | 1:2.5 -:.5 |

[B]
chords | Dm                 | A7                 | Dm                 | F7       |
melody | D6:.5 E6:.5 F6 D6  | C#6:2 A5           | D6:.5 E6:.5 F6 D6  | Eb6:2 C6 |
chords | Bb                 | F                  | Gm7                | C7       |
melody | D6:.5 C6:.5 Bb5 F5 | C6:.5 Bb5:.5 A5 F5 | G5:.5 A5:.5 Bb5 D6 | C6 G5 E5 |
comb   | - 1+3+5:2  | -:.5 1:.5 3:.5 5:.5 1':.5 5:.5 |
bass   | 1:2.5 -:.5 |

[end]
chords | F                        | F   |
melody | F5:.5 A5:.5 C6:.5 F6:1.5 | -:3 |
comb   | -:1.5 1+3+5:1.5          | -:3 |
bass   | 1:3                      | -:3 |
`;
