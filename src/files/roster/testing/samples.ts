export const PLAIN = `Number,Name,Bats,Throws
4,Ren Abe,L,R
0,Tomás D'Arcy,S,L
`;

/** GameChanger's layout, cut down: H, BB, SO, HR, SB and CS come again under Pitching. */
export const GAMECHANGER = `\uFEFF"","","","Batting","","","","","","","","","","","","Pitching","","","","","",""
"Number","Last","First","GP","PA","AB","H","2B","3B","HR","BB","SO","SB","CS","TB","IP","H","BB","SO","HR","SB","CS"
"4","Abe","Ren","25","100","88","38","4","5","0","12","4","24","1","52","20.1","17","9","31","2","3","4"
"0","D'Arcy","Tomás","1","2","2","2","0","0","2","0","0","-","-","8","-","-","-","-","-","-","-"
"Totals","","","25","102","90","40","4","5","2","12","4","24","1","60","20.1","17","9","31","2","3","4"
"","","","","","","","","","","","","","","","","","","","","",""
"Glossary","","","GP=Games played","PA=Plate appearances","","","","","","","","","","","","","","","","",""
`;

/** Other ways of saving or typing the two players of PLAIN. */
export const SAME_AS_PLAIN = {
  'a spreadsheet with a title':
    "\uFEFFFall team;;;;;\r\n;;;;;\r\n JERSEY # ;First Name;Last Name;Position;bats;throws\r\n#4;Ren;Abe ;IF;Left;right\r\n#0;Tomás;D'Arcy;OF;Switch;LEFT\r\n;;;;;\r\n",
  'a pasted web table': 'No.\tPlayer\tB/T\n4\tRen\u00A0Abe\tL/R\n00\tToma\u0301s D’Arcy\tS-L',
  'throws before bats': "#,Name,T/B\n4,Ren Abe,R/L\n0,Tomás D'Arcy,L/B",
  'old Mac line ends': PLAIN.replaceAll('\n', '\r'),
  'a row counter beside the jersey':
    "#,Name,Jersey,Bats (L/R/S),Throws\n1,Ren Abe,4.0,L,R\n2,Tomás D'Arcy,0E+00,S,L",
  'family names first':
    'Name, Number, B, T\n"Abe, Ren", "4", L, R\nName, Number, B, T\n"D\'Arcy, Tomás", ０, S, L',
  'Name beside Surname': "sep=;\nName;Surname;No;B/T\nRen;Abe;4;LR\nTomás;D'Arcy;0;SL",
  'a Markdown table':
    "```\n| # | Name | B/T |\n|---|:--|---|\n| 4 | Ren Abe | L/R |\n| 0 | Tomás D'Arcy | S/L |\n```",
  'Japanese headings': "背番号,氏名,投打\n4,Ren Abe,右投左打\n0,Tomás D'Arcy,左投両打",
  'a table without its header': "4,Ren Abe,L,R\n0,Tomás,D'Arcy,S,L",
  'pasted rows without a header': "4\tAbe, Ren\tSS\tL/R\t5-10\nTomás\tD'Arcy\t0\tSwitch\tLeft",
  'a header with only spaces': "No. Player B/T\n4 Ren Abe L/R\n0  Tomás D'Arcy  S L",
  'a quick list': "Fall roster\n\nRen Abe #4 L/R\n- #0 - Tomás D'Arcy (s/l)",
  'a numbered list': "1. Ren Abe 4 SS L/R\n2. D'Arcy, Tomás (0) S/L",
};
