<resources>
    <!-- A van in its bay, on a 24-unit grid, as in appIcon.svg. -->
    <string name="mark_path" translatable="false">M3.5,4.5 H15.2 a1.5,1.5 0 0 1 1.2,0.6 L19.3,9 l1.6,0.6 a1.7,1.7 0 0 1 1.1,1.6 V14 a1,1 0 0 1 -1,1 H20 a3,3 0 0 0 -6,0 H10 a3,3 0 0 0 -6,0 H3 a1,1 0 0 1 -1,-1 V6 a1.5,1.5 0 0 1 1.5,-1.5 Z M13,6.2 h2.1 l2.2,3 H13 Z M4.9,15 a2.1,2.1 0 0 0 4.2,0 a2.1,2.1 0 0 0 -4.2,0 Z M14.9,15 a2.1,2.1 0 0 0 4.2,0 a2.1,2.1 0 0 0 -4.2,0 Z M2,17.2 h1.2 v1.2 h17.6 v-1.2 H22 v2.4 H2 Z</string>
</resources>
