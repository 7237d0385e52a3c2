// "Sun on the Veranda": a koto in the five-note yo scale, D E G A B.

export const TATAMI = `
tempo 80
beats 4
echo 0.7
voice melody koto    1
voice ripple harp    0.44 G3
voice bass   upright 0.58 G2
form A A2 B A2 end

[A]
chords | Dsus2                         | G                      |
melody | A4 D5:.5 E5:.5 A5:1.5 G5:.5   | D5:1.5 E5:.5 B4:2      |
ripple | - 1+5 - 3                     | -:.5 1:.5 5 3+5:2      |
chords | Em7                           | Asus4                  |
melody | G4:.5 A4:.5 B4 D5 B4:.5 G4:.5 | A4:3 -                 |
ripple | - 1+5 - 3                     | - 1:.5 3:.5 5:.5 3:1.5 |
bass   | 1:4 |

[A2]
chords | Dsus2                         | G                       |
melody | A4 D5:.5 E5:.5 A5:1.5 B5:.5   | G5:1.5 E5:.5 D5 B4      |
ripple | - 1+5 - 3                     | -:.5 1:.5 5 3+5:2       |
chords | Asus4                         | Dsus2                   |
melody | A4:.5 B4:.5 D5 E5 G5:.5 E5:.5 | D5:3 -                  |
ripple | - 1+5 - 3                     | - 5:.5 1:.5 3:.5 5':1.5 |
bass   | 1:4 |

[B]
chords | Em7                                 | G                   |
melody | B5:1.5 A5:.5 B5 D6                  | B5:.5 A5:.5 G5 D5:2 |
chords | Dsus2                               | Em7                 |
melody | A5:1.5 G5:.5 A5 B5:.5 A5:.5         | G5:.5 E5:.5 D5 E5:2 |
chords | G                                   | Em7                 |
melody | - G4:.25 A4:.25 B4:.25 D5:.25 G5 A5 | B5:1.5 A5:.5 G5 E5  |
chords | Asus2                               | Asus4               |
melody | E5 D5:.5 B4:.5 A4 B4:.5 D5:.5       | E5:3 -              |
ripple | -:.5 1:.5 3:.5 5:.5 1:.5 5:.5 3 |
bass   | 1:3 5 |

[end]
chords | Dsus2                               | Dsus2 |
melody | D4:.25 E4:.25 G4:.25 A4:.25 D5+A5:3 | -:4   |
bass   | 1:4                                 | -:4   |
`;
